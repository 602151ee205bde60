import {ForwardMigration} from './ForwardMigration';

export class CatalogueVersion1799200000003 extends ForwardMigration {
    protected readonly sql = `
        CREATE TABLE catalogue_version (version bigint NOT NULL);
        INSERT INTO catalogue_version VALUES (0);

        CREATE TABLE catalogue_change ("restaurantId" bigint PRIMARY KEY, version bigint NOT NULL);
        CREATE INDEX catalogue_change_version ON catalogue_change (version);

        -- Runs at commit, so the version is the last lock taken and versions rise in the order of commits.
        -- A transaction takes one version, however many rows it changes.
        CREATE FUNCTION note_catalogue_change() RETURNS trigger LANGUAGE plpgsql AS $$
        DECLARE
            taken bigint := nullif(current_setting('catalogue.version', true), '');
            changed bigint := NEW.id;
        BEGIN
            IF taken IS NULL THEN
                UPDATE catalogue_version SET version = version + 1 RETURNING version INTO taken;
                PERFORM set_config('catalogue.version', taken::text, true);
            END IF;
            IF TG_TABLE_NAME = 'offer' THEN
                changed := NEW."restaurantId";
            END IF;
            INSERT INTO catalogue_change VALUES (changed, taken)
                ON CONFLICT ("restaurantId") DO UPDATE SET version = taken;
            RETURN NULL;
        END $$;

        CREATE CONSTRAINT TRIGGER restaurant_changed AFTER INSERT OR UPDATE ON restaurant
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION note_catalogue_change();

        CREATE CONSTRAINT TRIGGER offer_changed
            AFTER INSERT OR UPDATE OF title, kind, "keyCost", "validFrom", "validTo", active, rank ON offer
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION note_catalogue_change();

        -- An unlock changes the catalogue only when it takes the last of the stock.
        CREATE CONSTRAINT TRIGGER offer_sold_out AFTER UPDATE OF "stockRemaining" ON offer
            INITIALLY DEFERRED FOR EACH ROW
            WHEN ((OLD."stockRemaining" = 0) IS DISTINCT FROM (NEW."stockRemaining" = 0))
            EXECUTE FUNCTION note_catalogue_change();
    `;
}
