package database_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"agaseke/server/internal/database"
	"agaseke/server/internal/testdb"
)

const schemaQuery = `
	SELECT concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default, collation_name)
	FROM information_schema.columns WHERE table_schema = 'public'
	UNION ALL SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
	UNION ALL SELECT concat_ws(' ', relname, reloptions) FROM pg_class WHERE relnamespace = 'public'::regnamespace
	UNION ALL SELECT concat_ws(' ', conname, pg_get_constraintdef(oid)) FROM pg_constraint WHERE connamespace = 'public'::regnamespace
	UNION ALL SELECT pg_get_triggerdef(oid) FROM pg_trigger WHERE NOT tgisinternal
	UNION ALL SELECT concat_ws(' ', proname, prosrc) FROM pg_proc WHERE pronamespace = 'public'::regnamespace`

// describeDatabase lists the schema and the fee table, to which several migrations add rows.
func describeDatabase(t *testing.T, db *gorm.DB) []string {
	t.Helper()
	query := schemaQuery
	if db.Migrator().HasTable("fee_tiers") {
		query += " UNION ALL SELECT fee_tiers::text FROM fee_tiers"
	}
	var lines []string
	require.NoError(t, db.Raw(query).Scan(&lines).Error)
	slices.Sort(lines)
	return lines
}

func TestEveryDownMigrationRestoresThePreviousSchema(t *testing.T) {
	db := testdb.New(t)
	migrator, err := database.NewMigrator(db)
	require.NoError(t, err)
	_, err = migrator.DownTo(t.Context(), 0)
	require.NoError(t, err)
	sources := migrator.ListSources()
	descriptionsBefore := make([][]string, len(sources))
	for index := range sources {
		descriptionsBefore[index] = describeDatabase(t, db)
		_, err = migrator.UpByOne(t.Context())
		require.NoError(t, err)
	}

	for index, source := range slices.Backward(sources) {
		_, err = migrator.Down(t.Context())

		require.NoError(t, err)
		require.Equal(t, descriptionsBefore[index], describeDatabase(t, db), source.Path)
	}
}

func TestNewDatabaseHoldsNoSampleData(t *testing.T) {
	db := testdb.New(t)

	for _, source := range []string{"bundles", "institutions WHERE destination = 'ewallet'", "loan_products", "businesses", "users"} {
		var rowCount int
		require.NoError(t, db.Raw("SELECT count(*) FROM "+source).Scan(&rowCount).Error)
		assert.Zero(t, rowCount, source)
	}
}
