export * from './attachment-fields';
export * from './reminder-attachments';
export * from './use-attachment-edits';
export * from './use-file-sweeping';
