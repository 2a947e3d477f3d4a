import {isNil} from 'es-toolkit';
import {useContext, type ComponentType, type ReactNode} from 'react';

import {ErrorView, type ErrorViewProps} from './ErrorView';
import {ListSkeleton} from './Skeleton';
import {ContentLayoutContext} from '../layout/contentLayout';
import {ScrollContent} from '../layout/ScrollContent';

export interface QueryState<Data> {
  data: Data | null | undefined;
  error?: unknown;
  isLoading: boolean;
  /** True if the server has not confirmed data, so an empty result is inconclusive. */
  isFromCache?: boolean;
  retry?: () => void;
}

export interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Defaults to a ListSkeleton. */
  skeleton?: ReactNode;
  /** Without it, an empty array is passed to children and a null document shows "not found". */
  empty?: ReactNode;
  /** Defaults to testing for an empty array. */
  isEmpty?: (data: Data) => boolean;
  /** Sizes the error views for one section of a screen. */
  isCompact?: boolean;
  /** Defaults to ErrorView. */
  ErrorComponent?: ComponentType<ErrorViewProps>;
  children: (data: Data) => ReactNode;
}

function isEmptyArray(data: unknown): boolean {
  return Array.isArray(data) && data.length === 0;
}

/** Renders data if there is any, even after an error; otherwise the reason that there is none. */
export function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  empty,
  isEmpty = isEmptyArray,
  isCompact,
  ErrorComponent = ErrorView,
  children,
}: QueryViewProps<Data>) {
  const isInFixedBody = useContext(ContentLayoutContext) !== null;
  const {data, error, isLoading, isFromCache, retry} = query;

  function renderState(view: ReactNode) {
    return isInFixedBody && !isCompact ? <ScrollContent>{view}</ScrollContent> : view;
  }

  if (!isNil(data) && !isEmpty(data)) {
    return children(data);
  }
  if (error) {
    return renderState(<ErrorComponent error={error} onRetry={retry} isCompact={isCompact} />);
  }
  if (isLoading) {
    return renderState(skeleton);
  }
  if (isFromCache) {
    return renderState(
      <ErrorComponent error={{code: 'offline'}} onRetry={retry} isCompact={isCompact} />,
    );
  }
  if (empty !== undefined) {
    return renderState(empty);
  }
  return isNil(data)
    ? renderState(<ErrorComponent error={{code: 'notFound'}} isCompact={isCompact} />)
    : children(data);
}
