import type {OutboxOperation} from '../offline/outboxTypes';
import {careerOperation} from './career';
import {profileDetailsOperation} from './details';
import {followOperation} from './follows';

export const profilesOperations: OutboxOperation<unknown>[] = [
  careerOperation,
  followOperation,
  profileDetailsOperation,
];
