import {useContext} from 'react';
import type {Profile} from '../../../domain/profiles/types';
import {OwnProfileContext, useAccountPhase} from '../accounts/useAccount';

/** Returns the viewer's own profile, or null for a viewer who counts as a visitor. */
export function useActiveProfile(): Profile | null {
  const profile = useContext(OwnProfileContext);
  return useAccountPhase() === 'active' ? profile : null;
}
