package clip

import (
	"cmp"
	"context"
	"encoding/json"
	"strconv"

	"github.com/google/uuid"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/httpapi"
	"ezwa/server/internal/text"
	"ezwa/server/internal/wordfilter"
)

const (
	maxCaptionLength    = 300
	maxLayerTextLength  = 120
	maxTrimStartSeconds = 24 * 60 * 60
	emptyOverlay        = `{"filter": "original", "layers": []}`
)

// input holds the optional fields of an upload. The contract's validator skips multipart bodies.
type input struct {
	caption          string
	overlay          api.ClipOverlay
	soundID          *uuid.UUID
	soundMode        api.ClipSoundMode
	trimStartSeconds float64
}

func (s *Service) parseInput(ctx context.Context, fields map[string]string) (input, error) {
	parsed := input{caption: fields["caption"], soundMode: api.ClipSoundMode(cmp.Or(fields["soundMode"], "mix"))}
	if !parsed.soundMode.Valid() {
		return input{}, newFieldError("soundMode", "is neither mix nor replace")
	}
	var err error
	if parsed.trimStartSeconds, err = parseTrimStart(cmp.Or(fields["trimStartSeconds"], "0")); err != nil {
		return input{}, err
	}
	if parsed.overlay, err = parseOverlay(cmp.Or(fields["overlay"], emptyOverlay)); err != nil {
		return input{}, err
	}
	if parsed.soundID, err = s.parseSoundID(ctx, fields["soundId"]); err != nil {
		return input{}, err
	}

	var form text.Form
	form.CleanParagraphs("caption", &parsed.caption, 0, maxCaptionLength)
	for _, layer := range parsed.overlay.Layers {
		if layer.Text != nil {
			form.CleanParagraphs("overlay", &layer.Text.Content, 1, maxLayerTextLength)
		}
	}
	return parsed, wordfilter.Validate(ctx, s.DB, &form)
}

func parseTrimStart(value string) (float64, error) {
	// The range is stated positively, so that NaN fails it.
	if seconds, err := strconv.ParseFloat(value, 64); err == nil && seconds >= 0 && seconds <= maxTrimStartSeconds {
		return seconds, nil
	}
	return 0, newFieldError("trimStartSeconds", "is not a number from 0 to "+strconv.Itoa(maxTrimStartSeconds))
}

func parseOverlay(value string) (api.ClipOverlay, error) {
	contract, err := httpapi.LoadContract()
	if err != nil {
		return api.ClipOverlay{}, err
	}
	var overlay api.ClipOverlay
	if err := json.Unmarshal([]byte(value), &overlay); err != nil {
		return overlay, newFieldError("overlay", "is not a ClipOverlay in JSON")
	}
	// The decoded value is validated, not the text: it is what gets stored, and Go's decoder ignores the case of keys.
	encoded, err := json.Marshal(overlay)
	if err != nil {
		return overlay, err
	}
	if err := contract.ValidateJSON("ClipOverlay", encoded); err != nil {
		return overlay, err
	}
	for index, layer := range overlay.Layers {
		if (layer.Text == nil) == (layer.Sticker == nil) {
			return overlay, newFieldError("overlay", "needs either text or a sticker in layer "+strconv.Itoa(index))
		}
	}
	return overlay, nil
}

func (s *Service) parseSoundID(ctx context.Context, value string) (*uuid.UUID, error) {
	if value == "" {
		return nil, nil
	}
	soundID, err := uuid.Parse(value)
	if err != nil {
		return nil, newFieldError("soundId", "is not a UUID")
	}
	return &soundID, s.sounds.RequireAvailable(ctx, soundID)
}

func newFieldError(field, reason string) error {
	return apperror.Invalid(field, api.ErrorCodeInvalidRequest, "%s %s", field, reason)
}
