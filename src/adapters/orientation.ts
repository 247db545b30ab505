import { DeviceType, deviceType } from 'expo-device';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

/** Only tablets rotate. Android's manifest cannot make that distinction. */
export async function lockPhoneOrientation(): Promise<void> {
  if (deviceType === DeviceType.PHONE) await lockAsync(OrientationLock.PORTRAIT_UP);
}
