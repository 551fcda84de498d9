import {describeContract} from './contract';
import {startRustServer} from './rustServer';

describeContract(catalogDirectory =>
  startRustServer({env: {CATALOG_DIRECTORY: catalogDirectory}}),
);
