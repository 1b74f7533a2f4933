import EndorsersScreen from '../../screens/tabs/endorsements/EndorsersScreen';

export const endorsementsRoutes = {active: {Endorsers: EndorsersScreen}};
