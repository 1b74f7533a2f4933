import DeleteAccountScreen from '../../screens/tabs/settings/DeleteAccountScreen';
import LegalScreen from '../../screens/tabs/settings/LegalScreen';
import SettingsScreen from '../../screens/tabs/settings/SettingsScreen';

export const settingsRoutes = {
  active: {Settings: SettingsScreen},
  anyAccount: {DeleteAccount: DeleteAccountScreen},
  public: {Legal: {screen: LegalScreen, linking: 'legal/:document'}},
};
