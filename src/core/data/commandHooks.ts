import {skipToken} from '@reduxjs/toolkit/query/react';
import {useCallback} from 'react';

import {backendApi, sendCommand, useAppDispatch} from '@core/store';
import type {CommandInput, CommandName, CommandOutput} from '@domain';

import {useAsyncAction, type AsyncActionOptions} from './useAsyncAction';
import {FETCH_OPTIONS, useFetchedResult, type FetchedResult} from './useFetchedResult';

export type SendCommand = <Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
) => Promise<CommandOutput<Name>>;

/** Returns a stable function that rejects on failure, for loops and multi-step actions. */
export function useSendCommand(): SendCommand {
  const dispatch = useAppDispatch();
  return useCallback((name, input) => dispatch(sendCommand(name, input)), [dispatch]);
}

/** Sends a command from a user action. See useAsyncAction. */
export function useCommand<Name extends CommandName>(name: Name, options?: AsyncActionOptions) {
  const dispatch = useAppDispatch();
  return useAsyncAction((input: CommandInput<Name>) => dispatch(sendCommand(name, input)), options);
}

/** Sends a read-only command on mount and whenever input changes. A null input skips it. */
export function useCommandQuery<Name extends CommandName>(
  name: Name,
  input: CommandInput<Name> | null,
): FetchedResult<CommandOutput<Name>> {
  const request = {name, input: input as CommandInput<CommandName>};
  return useFetchedResult(
    backendApi.useRunCommandQuery(input === null ? skipToken : request, FETCH_OPTIONS),
  );
}
