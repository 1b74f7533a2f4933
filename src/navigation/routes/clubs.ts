export const clubsRoutes = {tabs: {}, active: {}, public: {}};
