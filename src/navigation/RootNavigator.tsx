import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CameraScreen } from '@/screens/CameraScreen';
import { DetailScreen } from '@/screens/DetailScreen';
import { EditorScreen } from '@/screens/EditorScreen';
import { FavouritesScreen } from '@/screens/FavouritesScreen';
import { MonthScreen } from '@/screens/MonthScreen';
import { PageScreen } from '@/screens/PageScreen';
import { PdfScreen } from '@/screens/PdfScreen';
import { ReceiptsScreen } from '@/screens/ReceiptsScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { SignatureScreen } from '@/screens/SignatureScreen';
import { colors } from '@/styles/theme';

import type { RootStackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

const THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Receipts" component={ReceiptsScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="Month" component={MonthScreen} />
        {/*
          Cards, because iOS can freeze if a modal closes while the screen below it is replaced.
          From iOS 26 the back swipe works on the whole screen and would interrupt a drag.
        */}
        <Stack.Group
          screenOptions={{
            animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
            gestureEnabled: false,
          }}
        >
          <Stack.Screen name="Signature" component={SignatureScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="Page" component={PageScreen} />
          <Stack.Screen name="Pdf" component={PdfScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
