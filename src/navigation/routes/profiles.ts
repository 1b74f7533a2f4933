export const profilesRoutes = {tabs: {}, active: {}, public: {}};
