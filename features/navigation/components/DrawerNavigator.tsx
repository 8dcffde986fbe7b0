import { usePathname } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWide, useTheme } from '@/theme';
import { TABS } from '../destinations';
import { AccountDrawer } from './AccountDrawer';
import { Sidebar } from './Sidebar';

const LABELLED_SIDEBAR_BREAKPOINT = 1180;
const DRAWER_WIDTH = 300;
const SIDEBAR_WIDTH = 256;
const ICON_SIDEBAR_WIDTH = 80;

/** A drawer on a phone, which stays open as the sidebar on a PC. */
export function DrawerNavigator(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWide = useIsWide();
  const hasLabels = useIsWide(LABELLED_SIDEBAR_BREAKPOINT);
  const pathname = usePathname();
  const sidebarWidth = useSafeAreaInsets().left + (hasLabels ? SIDEBAR_WIDTH : ICON_SIDEBAR_WIDTH);

  return (
    <Drawer
      drawerContent={({ navigation }) =>
        isWide ? <Sidebar hasLabels={hasLabels} /> : <AccountDrawer onClose={navigation.closeDrawer} />
      }
      screenOptions={{
        headerShown: false,
        drawerType: isWide ? 'permanent' : 'front',
        // On a detail screen, the edge swipe is Back.
        swipeEnabled: TABS.some(({ name }) => pathname === `/${name}`),
        overlayAccessibilityLabel: t('common.close'),
        overlayColor: colors.backdrop,
        drawerStyle: {
          width: isWide ? sidebarWidth : DRAWER_WIDTH,
          borderRightWidth: 0,
          backgroundColor: 'transparent',
        },
      }}
    />
  );
}
