export const required = (column) => column.notNull();
export const primary = (column) => column.primaryKey().notNull();
export const ownedByUser = (column) => column.notNull().references('users.id').onDelete('cascade');
