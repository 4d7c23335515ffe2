import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { t } from '../../constants/i18n';
import { colors } from '../../constants/theme';
import { useIsSignedIn } from '../../stores/session.store';
import CodeEntry from '../auth/CodeEntry';
import PhoneSignIn from '../auth/PhoneSignIn';
import ActiveOrder from '../ride/ActiveOrder';
import AddressSearch from '../ride/AddressSearch';
import EditOrder from '../ride/EditOrder';
import OrderSetup from '../ride/OrderSetup';
import PinPicker from '../ride/PinPicker';
import HomeTabs from './HomeTabs';
import ToastHost from './ToastHost';

const Stack = createNativeStackNavigator();

const SIGNED_OUT = { PhoneSignIn, CodeEntry };

const SIGNED_IN = {
  HomeTabs,
  AddressSearch,
  PinPicker,
  OrderSetup,
  ActiveOrder,
  EditOrder,
};

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.ground },
};

export default function RootStack() {
  const screens = useIsSignedIn() ? SIGNED_IN : SIGNED_OUT;
  return (
    <NavigationContainer theme={THEME} documentTitle={{ formatter: () => t('common.appName') }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <ToastHost />
    </NavigationContainer>
  );
}
