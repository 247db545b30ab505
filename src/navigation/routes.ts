import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Receipts: undefined;
  Favourites: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Editor: { receiptId: string; isNew?: boolean; fieldToFocus?: 'totalText' | 'occasion' };
  Camera: { receiptId: string };
  Page: { receiptId: string; pageId: string };
  Signature: { receiptId: string };
  Detail: { receiptId: string };
  Pdf: { revisionId: string; isReplaced: boolean };
  /** `month` has the form `YYYY-MM`. */
  Month: { month: string };
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
