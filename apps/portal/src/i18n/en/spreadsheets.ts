import files from './spreadsheets/files';
import moving from './spreadsheets/moving';
import statements from './spreadsheets/statements';

export default { ...files, ...statements, ...moving };
