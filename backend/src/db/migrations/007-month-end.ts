export default `
-- A row closes its month and every earlier one.
CREATE TABLE closed_periods (
  month text COLLATE "C" PRIMARY KEY
);
`;
