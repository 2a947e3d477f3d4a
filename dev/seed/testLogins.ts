import type {Role} from '@domain';

export const NORTHWIND_WORKSPACE_ID = 'northwind';
export const EMPTY_WORKSPACE_ID = 'harbor';

export const TEST_PASSWORD = 'dialtide-dev';

export interface TestLogin {
  id: string;
  name: string;
  email: string;
  role: Role;
  /** A login with several workspaces opens the workspace picker. */
  workspaceIds: string[];
  description: string;
}

export const TEST_LOGINS: TestLogin[] = [
  {
    id: 'maya',
    name: 'Maya Okafor',
    email: 'maya@northwind.example',
    role: 'agent',
    workspaceIds: [NORTHWIND_WORKSPACE_ID],
    description: 'Agent: Support, Billing, Returns',
  },
  {
    id: 'tom',
    name: 'Tom Hale',
    email: 'tom@northwind.example',
    role: 'agent',
    workspaceIds: [NORTHWIND_WORKSPACE_ID],
    description: 'Agent: Sales, Support, Returns',
  },
  {
    id: 'sofia',
    name: 'Sofia Marchetti',
    email: 'sofia@northwind.example',
    role: 'supervisor',
    workspaceIds: [NORTHWIND_WORKSPACE_ID],
    description: 'Supervisor',
  },
  {
    id: 'alex',
    name: 'Alex Morgan',
    email: 'alex@northwind.example',
    role: 'admin',
    workspaceIds: [NORTHWIND_WORKSPACE_ID],
    description: 'Admin',
  },
  {
    id: 'jordan',
    name: 'Jordan Reyes',
    email: 'jordan@northwind.example',
    role: 'supervisor',
    workspaceIds: [NORTHWIND_WORKSPACE_ID, EMPTY_WORKSPACE_ID],
    description: 'Supervisor in both workspaces',
  },
  {
    id: 'nina',
    name: 'Nina Castillo',
    email: 'nina@harbor.example',
    role: 'admin',
    workspaceIds: [EMPTY_WORKSPACE_ID],
    description: 'Admin of the empty workspace',
  },
];
