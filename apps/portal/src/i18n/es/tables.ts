import files from './tables/files';
import moving from './tables/moving';
import statements from './tables/statements';

export default { ...files, ...statements, ...moving };
