import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { t } from '../../constants/i18n';
import { colors } from '../../constants/theme';
import { useIsSignedIn } from '../../stores/session.store';
import CodeEntry from '../auth/CodeEntry';
import PhoneSignIn from '../auth/PhoneSignIn';
import ActiveOrder from '../ride/ActiveOrder';
import AddressSearch from '../ride/AddressSearch';
import Chat from '../ride/Chat';
import ChatPin from '../ride/ChatPin';
import EditOrder from '../ride/EditOrder';
import OrderSetup from '../ride/OrderSetup';
import PinPicker from '../ride/PinPicker';
import TemplateEditor from '../settings/TemplateEditor';
import Templates from '../settings/Templates';
import TripDetail from '../trips/TripDetail';
import TripSummary from '../trips/TripSummary';
import AddCard from '../wallet/AddCard';
import Cards from '../wallet/Cards';
import HomeTabs from './HomeTabs';
import OrderAlerts from './OrderAlerts';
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
  Chat,
  ChatPin,
  TripSummary,
  TripDetail,
  Templates,
  TemplateEditor,
  Cards,
  AddCard,
};

// Else iOS 26 goes back on a swipe anywhere, such as a drag of the map.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.ground },
};

export default function RootStack({ startState, pushChannel }) {
  const navigator = useNavigationContainerRef();
  const isSignedIn = useIsSignedIn();
  const screens = isSignedIn ? SIGNED_IN : SIGNED_OUT;
  return (
    <NavigationContainer
      ref={navigator}
      initialState={startState}
      theme={THEME}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {isSignedIn && <OrderAlerts navigator={navigator} channel={pushChannel} />}
      <ToastHost />
    </NavigationContainer>
  );
}
