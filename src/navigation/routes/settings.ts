export const settingsRoutes = {active: {}, anyAccount: {}, public: {}};
