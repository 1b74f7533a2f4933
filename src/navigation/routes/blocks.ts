import BlockedUsersScreen from '../../screens/tabs/blocks/BlockedUsersScreen';

export const blocksRoutes = {active: {BlockedUsers: BlockedUsersScreen}};
