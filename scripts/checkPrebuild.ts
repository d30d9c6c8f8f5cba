// Generates the native projects and checks each setting that the app depends on.
// Usage: npx tsx scripts/checkPrebuild.ts
import { after, before } from 'node:test';
import './prebuild/android';
import './prebuild/ios';
import './prebuild/language';
import './prebuild/privacy';
import { generateProjects, removeProjects } from './prebuild/projects';
import './prebuild/widgets';

before(generateProjects);
after(removeProjects);
