// Command board plays an association's board through the records API.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"slices"
	"strings"
	"time"

	"kalitka/server/dev/apiclient"
	"kalitka/server/dev/demo"
	"kalitka/server/dev/devdatabase"
	"kalitka/server/internal/apperror"
	"kalitka/server/internal/associations"
	"kalitka/server/internal/clock"
	"kalitka/server/internal/convert"
	"kalitka/server/internal/database"

	"github.com/spf13/cobra"
)

func main() {
	if err := newRootCommand(clock.System{}).ExecuteContext(context.Background()); err != nil {
		os.Exit(1)
	}
}

// connector holds the flags that every action shares.
type connector struct {
	clock                              clock.Clock
	baseURL, slug, apiKey, databaseURL string
}

// session is what one action works with.
type session struct {
	api    apiclient.Client
	store  recordStore
	output io.Writer
	// now is in the association's time zone.
	now time.Time
}

func newRootCommand(clock clock.Clock) *cobra.Command {
	c := &connector{clock: clock}
	root := &cobra.Command{
		Use:               "board",
		Short:             "Play an association's board through the records API. Every action works without flags.",
		Annotations:       map[string]string{cobra.CommandDisplayNameAnnotation: "npm run board --"},
		SilenceUsage:      true,
		CompletionOptions: cobra.CompletionOptions{DisableDefaultCmd: true},
	}
	flags := root.PersistentFlags()
	flags.StringVar(&c.baseURL, "url", "http://localhost:8080", "address of the server")
	flags.StringVar(&c.slug, "association", "birch", "demo association: "+strings.Join(listSlugs(), ", "))
	flags.StringVar(&c.apiKey, "key", "", "records API key of another association")
	flags.StringVar(&c.databaseURL, "database-url", "", "the server's database (default DATABASE_URL, or "+devdatabase.DefaultURL+")")
	root.MarkFlagsMutuallyExclusive("association", "key")

	addGroup := func(title string, commands ...*cobra.Command) {
		root.AddGroup(&cobra.Group{ID: title, Title: title + ":"})
		for _, command := range commands {
			command.GroupID = title
			root.AddCommand(command)
		}
	}
	addGroup("Money and documents", newPostAccrualCommand(c), newPostPaymentCommand(c), newPostDocumentCommand(c))
	addGroup("Applications", newListApplicationsCommand(c), newApproveApplicationCommand(c), newRejectApplicationCommand(c))
	addGroup("Meters", newAddMeterCommand(c), newEnterReadingCommand(c), newListReadingsCommand(c), newAcceptReadingCommand(c), newRejectReadingCommand(c))
	addGroup("Votes and news", newOpenVoteCommand(c), newCloseVoteCommand(c), newPostNewsCommand(c))
	addGroup("Messages", newListThreadsCommand(c), newReplyCommand(c))
	return root
}

// newAction returns a command that connects and then calls run.
func (c *connector) newAction(name, summary string, run func(ctx context.Context, s session) error) *cobra.Command {
	return &cobra.Command{
		Use: name, Short: summary, Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) (err error) {
			ctx := command.Context()
			apiKey, err := c.resolveKey()
			if err != nil {
				return err
			}
			db, err := database.Open(ctx, cmp.Or(c.databaseURL, os.Getenv("DATABASE_URL"), devdatabase.DefaultURL))
			if err != nil {
				return fmt.Errorf("%w\nStart the server with `npm run dev`, or set --database-url to its database", err)
			}
			defer func() { err = errors.Join(err, database.Close(db)) }()
			association, err := associations.NewService(db, c.clock).Authenticate(ctx, apiKey)
			if errors.Is(err, apperror.ErrUnauthenticated) {
				return errors.New("no association in the database has this key: check --association, --key and --database-url")
			}
			if err != nil {
				return err
			}
			return run(ctx, session{
				api:    apiclient.Client{BaseURL: c.baseURL, Token: apiKey},
				store:  recordStore{db: db.WithContext(ctx), associationID: association.ID},
				output: command.OutOrStdout(), now: c.clock.Now().In(association.Location),
			})
		},
	}
}

func (c *connector) resolveKey() (string, error) {
	if c.apiKey != "" {
		return c.apiKey, nil
	}
	if slugs := listSlugs(); !slices.Contains(slugs, c.slug) {
		return "", fmt.Errorf("--association %q is not one of: %s", c.slug, strings.Join(slugs, ", "))
	}
	association := demo.Association{Slug: c.slug}
	return association.GetAPIKey(), nil
}

func listSlugs() []string {
	return convert.MapSlice(demo.BuildAssociations(time.Now()), func(association demo.Association) string { return association.Slug })
}
