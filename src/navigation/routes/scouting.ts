export const scoutingRoutes = {tabs: {}};
