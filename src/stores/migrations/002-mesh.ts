export const meshTables = "";
