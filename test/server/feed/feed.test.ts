import {describe} from 'node:test';
import {createTestServer} from '../../support/testServer';
import {describeComments} from './commentCases';
import {describeFeedPages} from './feedCases';
import {describeShares} from './shareCases';

const server = createTestServer();

describe('shares', () => describeShares(server));
describe('the feed', () => describeFeedPages(server));
describe('comments and likes', () => describeComments(server));
