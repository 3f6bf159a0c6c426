export * from './reminder-editor-screen';
