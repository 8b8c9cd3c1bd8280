export const PRINT_ENDPOINT_PATH = '/__print';
