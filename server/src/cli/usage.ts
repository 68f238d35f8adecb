export const USAGE = `Agri Market: bulk crop trading, with its app and API in one server.

Usage
  agri-market demo             Run on demo data, with pretend payments and SMS
  agri-market serve            Run the real service
  agri-market backup FOLDER    Save the database, files and secrets as a new folder
  agri-market restore FOLDER   Bring a backup back, on either database
  agri-market audit            Check that stock and books add up

Options
  --data DIR    The data folder (./data, or ./demo-data for the demo; :memory: keeps nothing)
  --port N      For demo and serve: the port (4000; 0 picks a free one)
  --host H      For demo and serve: the address to listen on (127.0.0.1)
  -h, --help    Show this
  --version     Show the version

Settings, from the environment
  DATABASE_URL  Use this PostgreSQL instead of the embedded database
  ADMIN_PHONE   The first administrator's mobile number

docs/operating.md has the other settings.`;
