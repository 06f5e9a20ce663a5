import { Stack } from "expo-router";
import { COLORS } from "../../src/constants/theme";

export { default as ErrorBoundary } from "../../src/components/CrashScreen";

const SCREEN_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: COLORS.page } };

const MainLayout = () => <Stack screenOptions={SCREEN_OPTIONS} />;

export default MainLayout;
