export const feedRoutes = {tabs: {}, active: {}, public: {}};
