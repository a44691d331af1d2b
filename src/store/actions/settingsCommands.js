import { applyCompany, applyUser } from '../accountState.js';

export const createSettingsCommands = (context, runCommand) => {
  const { store, api } = context;
  return {
    updateCompany: settings =>
      runCommand(async () => {
        const company = await api.updateCompany(settings);
        applyCompany(store, company);
        return company;
      }),

    updateAccount: body =>
      runCommand(async () => {
        const user = await api.updateAccount(body);
        await applyUser(context, user);
        return user;
      }),

    importCsv: (importType, file, options) =>
      runCommand(() => api.importCsv(importType, file, options)),

    exportCsv: exportType => runCommand(() => api.exportCsv(exportType)),
  };
};
