package site

import (
	"context"
	"net/http"

	"ezwa/server/api"
	"ezwa/server/internal/apperror"
	"ezwa/server/internal/session"
)

const maxFormBytes = 1 << 10

// deletionForm is the state of the page on which a member who no longer has the app deletes their account.
type deletionForm struct {
	Phone      string
	IsCodeSent bool
	IsDeleted  bool
	ErrorCode  api.ErrorCode
}

func (s *site) serveDeletionForm(w http.ResponseWriter, r *http.Request) error {
	return s.renderPage(w, r, "deletion", pageData{})
}

// submitDeletionForm sends a code or, once the form has one, deletes the account. Both steps are the
// app's own, with their limits.
func (s *site) submitDeletionForm(w http.ResponseWriter, r *http.Request) error {
	r.Body = http.MaxBytesReader(w, r.Body, maxFormBytes)
	if err := r.ParseForm(); err != nil {
		return apperror.BadRequest("parse the form: %v", err)
	}
	form := deletionForm{Phone: r.PostForm.Get("phone"), IsCodeSent: r.PostForm.Has("code")}
	var err error
	if form.IsCodeSent {
		err = s.deleteAccount(r.Context(), form.Phone, r.PostForm.Get("code"))
		form.IsDeleted = err == nil
	} else {
		_, err = s.accounts.SendOtp(r.Context(), api.SendOtpRequestObject{Body: &api.OtpRequest{Phone: form.Phone}})
		form.IsCodeSent = err == nil
	}
	if err != nil {
		if form.ErrorCode = apperror.ToProblem(err).Code; form.ErrorCode == api.ErrorCodeInternalError {
			return err
		}
	}
	return s.renderPage(w, r, "deletion", pageData{Deletion: form})
}

func (s *site) deleteAccount(ctx context.Context, phone, code string) error {
	started, err := s.accounts.SignInWithCode(ctx, phone, code)
	if err != nil {
		return err
	}
	_, err = s.accounts.DeleteMe(session.WithViewer(ctx, session.Viewer{UserID: started.User.ID}), api.DeleteMeRequestObject{})
	return err
}
