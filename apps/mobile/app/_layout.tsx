import * as SplashScreen from "expo-splash-screen";

import { RootLayout } from "../src/navigation/root-layout";

void SplashScreen.preventAutoHideAsync();

export default RootLayout;
