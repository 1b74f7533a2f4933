import type {Operator} from '../../../domain/legal/types';
import {getOperatorResource} from '../../services/settings/resources';
import {useResource, type ResourceState} from '../core/useResource';

/** The operator's name and contact details. Works signed out. */
export function useOperator(): ResourceState<Operator> {
  return useResource(getOperatorResource());
}
