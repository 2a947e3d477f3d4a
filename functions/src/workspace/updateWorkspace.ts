import {buildDefaultHelpText, upsertDisposition} from '@domain';

import {changeRoutingConfig} from '../routingConfig';
import {
  getSettingsRef,
  getWorkspaceRef,
  loadSettings,
  loadWorkspace,
  type CommandHandler,
} from '../server';

/** A help text that the admin has not edited follows the workspace's name. */
export const updateWorkspace: CommandHandler<'updateWorkspace'> = (context, input) =>
  changeRoutingConfig(context, async batch => {
    const [workspace, settings] = await Promise.all([
      loadWorkspace(context),
      loadSettings(context),
    ]);
    const {name = workspace.name, timezone = workspace.timezone, ...settingChanges} = input;
    const hasDefaultHelpText = settings.helpText === buildDefaultHelpText(workspace.name);
    batch.update(getWorkspaceRef(context), {name, timezone});
    batch.update(getSettingsRef(context), {
      helpText: hasDefaultHelpText ? buildDefaultHelpText(name) : settings.helpText,
      ...settingChanges,
    });
  });

export const saveDisposition: CommandHandler<'saveDisposition'> = (context, disposition) =>
  changeRoutingConfig(context, async batch => {
    const {dispositions} = await loadSettings(context);
    batch.update(getSettingsRef(context), {
      dispositions: upsertDisposition(dispositions, disposition),
    });
  });
