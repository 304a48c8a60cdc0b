export default { statements: { title: 'Bank statements' }, import: { title: 'Import customers' } };
