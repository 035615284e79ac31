package support

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"agaseke/server/internal/apperror"
	"agaseke/server/internal/database"
)

const (
	maxAttachmentCount     = 3
	maxAttachmentMegabytes = 5
	maxAttachmentBytes     = maxAttachmentMegabytes << 20
	// MaxUploadBytes is the size of a ticket's attachments together.
	MaxUploadBytes = maxAttachmentCount * maxAttachmentBytes
	// sniffLength is how many bytes http.DetectContentType reads.
	sniffLength = 512
)

var (
	extensionsByContentType = map[string]string{"image/jpeg": "jpg", "image/png": "png", "image/webp": "webp", "application/pdf": "pdf"}

	errAttachmentLimit = apperror.Invalid("attachment_limit", "a ticket has at most %d attachments", maxAttachmentCount).With("maxCount", maxAttachmentCount)
)

// Attachment describes a stored file. The server generates its name and detects its type.
type Attachment struct {
	ID          uuid.UUID
	TicketID    uuid.UUID
	Name        string
	ContentType string
	SHA256      string `gorm:"column:sha256"`
}

// upload is a submitted file that passed inspection.
type upload struct {
	file        *multipart.FileHeader
	contentType string
	sha256      string
}

// OpenAttachment opens the attachment id of one of the user's tickets. The caller closes the file.
func (s *Service) OpenAttachment(ctx context.Context, userID, id uuid.UUID) (Attachment, *os.File, error) {
	attachment, err := gorm.G[Attachment](s.deps.DB).Where("id = ? AND ticket_id IN (SELECT id FROM tickets WHERE user_id = ?)", id, userID).Take(ctx)
	if err != nil {
		return Attachment{}, nil, err
	}
	file, err := os.Open(s.GetAttachmentPath(userID, id))
	return attachment, file, err
}

// GetAttachmentPath returns where the user's attachment id is stored.
func (s *Service) GetAttachmentPath(userID, id uuid.UUID) string {
	return filepath.Join(s.getUserDirectory(userID), id.String())
}

// RemoveFiles removes the content of all the user's attachments, also of those whose
// transaction rolled back after the file was written.
func (s *Service) RemoveFiles(userID uuid.UUID) error {
	return os.RemoveAll(s.getUserDirectory(userID))
}

func (s *Service) getUserDirectory(userID uuid.UUID) string {
	return filepath.Join(s.deps.AttachmentDirectory, userID.String())
}

// inspectFiles refuses files above the limits or of another type, and drops repeated ones.
func inspectFiles(files []*multipart.FileHeader) (uploads []upload, err error) {
	if len(files) > maxAttachmentCount {
		return nil, errAttachmentLimit
	}
	for _, file := range files {
		inspected, err := inspectFile(file)
		if err != nil {
			return nil, err
		}
		if !slices.ContainsFunc(uploads, func(other upload) bool { return other.sha256 == inspected.sha256 }) {
			uploads = append(uploads, inspected)
		}
	}
	return uploads, nil
}

func inspectFile(file *multipart.FileHeader) (upload, error) {
	if file.Size > maxAttachmentBytes {
		return upload{}, apperror.Invalid("attachment_too_large", "attachment has %d bytes, above the maximum %d", file.Size, maxAttachmentBytes).
			With("maxMegabytes", maxAttachmentMegabytes)
	}
	content, err := file.Open()
	if err != nil {
		return upload{}, err
	}
	defer content.Close()
	head, err := io.ReadAll(io.NewSectionReader(content, 0, sniffLength))
	if err != nil {
		return upload{}, err
	}
	contentType := http.DetectContentType(head)
	if extensionsByContentType[contentType] == "" {
		return upload{}, apperror.Invalid("attachment_type_unsupported", "attachment is %s, expected JPEG, PNG, WebP or PDF", contentType)
	}
	hash := sha256.New()
	_, err = io.Copy(hash, content)
	return upload{file: file, contentType: contentType, sha256: hex.EncodeToString(hash.Sum(nil))}, err
}

// addAttachments writes the files before tx commits, so that no row names a missing file.
func (s *Service) addAttachments(ctx context.Context, tx *database.Tx, thread *Thread, uploads []upload) error {
	if len(thread.Attachments)+len(uploads) > maxAttachmentCount {
		return errAttachmentLimit
	}
	for _, file := range uploads {
		attachment := Attachment{
			ID:          database.NewID(),
			TicketID:    thread.ID,
			Name:        fmt.Sprintf("ticket-%d-%d.%s", thread.Number, len(thread.Attachments)+1, extensionsByContentType[file.contentType]),
			ContentType: file.contentType,
			SHA256:      file.sha256,
		}
		if err := gorm.G[Attachment](tx.DB).Create(ctx, &attachment); err != nil {
			return err
		}
		if err := writeFile(s.GetAttachmentPath(thread.UserID, attachment.ID), file.file); err != nil {
			return fmt.Errorf("store attachment: %w", err)
		}
		thread.Attachments = append(thread.Attachments, attachment)
	}
	return nil
}

func writeFile(path string, file *multipart.FileHeader) error {
	source, err := file.Open()
	if err != nil {
		return err
	}
	defer source.Close()
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	destination, err := os.OpenFile(filepath.Clean(path), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = io.Copy(destination, source)
	return errors.Join(err, destination.Sync(), destination.Close())
}
