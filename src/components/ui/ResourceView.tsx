import type {ReactNode} from 'react';
import type {ResourceState} from '../../hooks/core/useResource';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

interface Props<Data> {
  state: ResourceState<Data>;
  children(data: Data): ReactNode;
}

/** Renders the data if there is any, and otherwise the error or a skeleton. */
export default function ResourceView<Data>({
  state,
  children,
}: Props<Data>): ReactNode {
  if (state.data !== undefined) {
    return children(state.data);
  }
  return state.refusal ? (
    <ErrorState refusal={state.refusal} onRetry={state.refetch} />
  ) : (
    <Skeleton />
  );
}
