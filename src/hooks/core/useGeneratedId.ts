import {useState} from 'react';
import {generateId} from '../../services/core/commands';
import {usePlatform} from './usePlatform';

/** Returns one id for the component's lifetime, so that a resubmitted form creates one document. */
export function useGeneratedId(): string {
  const platform = usePlatform();
  return useState(() => generateId(platform))[0];
}
