import {startMemoryServer} from '../../dev/server/memoryServer';
import {describeContract} from './contract';

describeContract(catalogDirectory => startMemoryServer({catalogDirectory}));
