import {Router} from 'express';
import type {profilesCommands} from '../../../domain/profiles/commands';
import type {ServerArea} from '../core/area';
import {createAssociationRouter} from './associationRouter';
import {getCareer} from './career';
import {handleFollowWrite, listFollows} from './follows';
import {setProfilePhoto} from './photo';
import {renderPlayerSections} from './playerPage';
import {createPreviewImageRouter} from './previewImage';
import {handleProfileWrite} from './profileTrigger';
import {createPublicPageRouter} from './publicPage';
import {searchProfiles} from './search';
import {listSuggestedPlayers} from './suggestions';

export const profilesArea: ServerArea<typeof profilesCommands> = {
  handlers: {
    setProfilePhoto,
    getCareer,
    listFollows,
    searchProfiles,
    listSuggestedPlayers,
  },
  triggers: {profiles: handleProfileWrite, follows: handleFollowWrite},
  createRouter: dependencies =>
    Router().use(
      createAssociationRouter(dependencies),
      createPreviewImageRouter(),
      createPublicPageRouter(dependencies, {
        kind: 'player',
        renderSections: renderPlayerSections,
      }),
    ),
};
