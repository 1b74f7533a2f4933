export const blocksRoutes = {active: {}};
