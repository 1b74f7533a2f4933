export const announcementsRoutes = {tabs: {}, active: {}};
