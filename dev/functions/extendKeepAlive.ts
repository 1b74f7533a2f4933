import {subscribe} from 'node:diagnostics_channel';
import type {Server} from 'node:http';
import {HOUR_MS} from '../../domain/time';

// The emulator and its workers both close idle connections after 5 s, so a
// request can meet a closing socket and fail. This leaves the closing to the emulator.
subscribe('http.server.request.start', message => {
  (message as {server: Server}).server.keepAliveTimeout = HOUR_MS;
});
