export const moderationRoutes = {suspended: {}, active: {}};
