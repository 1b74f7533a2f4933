import {Router} from 'express';
import type {Stack} from './stack';

export function createBlobRouter(_stack: Stack): Router {
  return Router();
}
