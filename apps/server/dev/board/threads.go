package main

import (
	"context"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"strconv"

	"kalitka/server/internal/convert"
	"kalitka/server/internal/recordsapi"

	"github.com/google/uuid"
	"github.com/spf13/cobra"
)

const threadsPath = "/records/threads?"

func newListThreadsCommand(c *connector) *cobra.Command {
	return c.newAction("list-threads", "List the threads, latest message first", func(ctx context.Context, s session) error {
		threads, err := listAll[recordsapi.Thread](ctx, s, threadsPath)
		if err != nil {
			return err
		}
		return s.printTable([]string{"ID", "E-MAIL", "UNREAD", "SUBJECT", "LAST MESSAGE"}, convert.MapSlice(threads, func(thread recordsapi.Thread) []string {
			lastMessage := fmt.Sprintf("%s: %.60s", thread.LastMessage.Author, thread.LastMessage.Text)
			return []string{thread.ID.String(), thread.Author.Email, strconv.Itoa(thread.UnreadCount), thread.Subject, lastMessage}
		}))
	})
}

func newReplyCommand(c *connector) *cobra.Command {
	var id, text, filePath string
	command := c.newAction("reply", "Reply in a thread, and mark it as read", func(ctx context.Context, s session) error {
		threads, err := listAll[recordsapi.Thread](ctx, s, threadsPath)
		if err != nil {
			return err
		}
		thread, err := selectItem(threads, id, "thread", func(item recordsapi.Thread) string { return item.ID.String() })
		if err != nil {
			return err
		}
		reply := recordsapi.ReplyRequest{Text: &text}
		if filePath != "" {
			if reply.AttachmentID, err = uploadAttachment(ctx, s, filePath); err != nil {
				return err
			}
		}
		threadPath := "/records/threads/" + thread.ID.String()
		if err := s.api.Call(ctx, http.MethodPost, threadPath+"/messages", reply, nil); err != nil {
			return err
		}
		if err := s.api.Call(ctx, http.MethodPost, threadPath+"/read", recordsapi.ThreadReadRequest{LastMessageID: thread.LastMessage.ID}, nil); err != nil {
			return err
		}
		return s.printLine("Replied to %s in %q.", thread.Author.Email, thread.Subject)
	})
	command.Flags().StringVar(&id, "id", "", "thread (default the one with the latest message)")
	command.Flags().StringVar(&text, "text", "Thank you. We will look into it this week.", "text of the reply")
	command.Flags().StringVar(&filePath, "file", "", "JPEG, PNG or PDF to attach")
	return command
}

func uploadAttachment(ctx context.Context, s session, filePath string) (*uuid.UUID, error) {
	// npm runs the command in another directory, and sets INIT_CWD to the one where it was typed.
	if !filepath.IsAbs(filePath) {
		filePath = filepath.Join(os.Getenv("INIT_CWD"), filePath)
	}
	content, err := os.ReadFile(filePath)
	if err != nil {
		return nil, fmt.Errorf("read --file: %w", err)
	}
	upload, err := s.api.UploadFile(ctx, "/records/uploads", filepath.Base(filePath), content)
	return &upload.ID, err
}
