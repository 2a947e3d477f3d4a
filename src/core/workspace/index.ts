export * from './hooks';
export {WorkspaceProvider} from './WorkspaceProvider';
