export const endorsementsRoutes = {active: {}};
