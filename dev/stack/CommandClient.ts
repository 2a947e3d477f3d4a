import {
  CommandError,
  getCommandFunctionName,
  type CommandInput,
  type CommandName,
  type CommandOutput,
} from '@domain';

import {DEV_FIREBASE_OPTIONS, getFunctionUrl, type DevConfig} from '../devConfig';
import {postJson} from './postJson';
import {TEST_PASSWORD} from '../seed/testLogins';

export interface Login {
  email: string;
  /** Defaults to TEST_PASSWORD. */
  password?: string;
  workspaceId?: string;
}

/** Sends commands to a running stack as one user, over the protocol that the app uses. */
export class CommandClient {
  private constructor(
    private readonly config: DevConfig,
    private readonly idToken: string,
    private readonly workspaceId?: string,
  ) {}

  static async signIn(config: DevConfig, login: Login): Promise<CommandClient> {
    const {email, password = TEST_PASSWORD, workspaceId} = login;
    const authApiUrl = `${config.urls.auth}/identitytoolkit.googleapis.com/v1`;
    const response = await postJson(
      `${authApiUrl}/accounts:signInWithPassword?key=${DEV_FIREBASE_OPTIONS.apiKey}`,
      {email, password, returnSecureToken: true},
    );
    const {idToken} = await response.json();
    return new CommandClient(config, idToken, workspaceId);
  }

  /** Rejects with a CommandError if the server refuses the command. */
  async runCommand<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
  ): Promise<CommandOutput<Name>> {
    const response = await fetch(getFunctionUrl(this.config, getCommandFunctionName(name)), {
      method: 'POST',
      headers: {'Content-Type': 'application/json', Authorization: `Bearer ${this.idToken}`},
      body: JSON.stringify({data: {name, input, workspaceId: this.workspaceId}}),
    });
    const {result, error} = await response.json();
    if (error?.details) {
      throw new CommandError(error.details.code, error.message, error.details.params);
    }
    if (error) {
      throw new Error(`Command ${name} failed with ${error.status}: ${error.message}`);
    }
    return result.output;
  }
}
