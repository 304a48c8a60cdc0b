import billing from './billing';
import cards from './cards';
import core from './core';
import counter from './counter';
import documents from './documents';
import notices from './notices';
import operations from './operations';
import records from './records';
import service from './service';
import statements from './statements';
import transfers from './transfers';

export default {
  core,
  notices,
  billing,
  counter,
  statements,
  service,
  records,
  operations,
  transfers,
  cards,
  documents,
};
