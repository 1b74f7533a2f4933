export const noticesRoutes = {active: {}};
