"""Creates and migrates the development database and loads the catalog: `python -m dev.prepare`."""

from dev.databases import prepare_database
from dev.services import create_development_services
from naklen.catalog.loader import load_catalog


def main() -> None:
    services = create_development_services()
    prepare_database(services.settings.database_url)
    with services.begin_transaction() as session:
        load_catalog(session)


if __name__ == "__main__":
    main()
