// Jest substitutes this file for the native module in every project.
export { randomUUID } from 'node:crypto';
