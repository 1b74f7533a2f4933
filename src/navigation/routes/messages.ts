export const messagesRoutes = {tabs: {}, active: {}};
