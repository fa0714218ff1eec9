import type { ReactNode } from 'react'
import { officerSignInBodySchema } from '@health-points/rules/api/officers'
import { useMutation } from '@tanstack/react-query'
import { useTranslation } from 'react-i18next'
import { signIn } from '@/api/officers'
import { TextField } from '@/components/ui/fields'
import { Form } from '@/components/ui/form'
import { useSchemaForm } from '@/hooks/use-schema-form'

/** With a `name`, only that officer can sign in, so nobody inherits another's open page. */
export function SignInForm({ name = '', actions }: { name?: string, actions?: ReactNode }): ReactNode {
  const { t } = useTranslation()
  const form = useSchemaForm(officerSignInBodySchema, { name, password: '' })
  const signingIn = useMutation({ mutationFn: signIn })
  return (
    <Form form={form} onSubmit={signingIn.mutateAsync} submitLabel={t('signIn.submit')} actions={actions} disposable>
      <TextField
        control={form.control}
        name="name"
        label={t('signIn.name')}
        autoComplete="username"
        readOnly={name !== ''}
        autoFocus={name === ''}
      />
      <TextField
        control={form.control}
        name="password"
        label={t('signIn.password')}
        type="password"
        autoComplete="current-password"
        data-autofocus
      />
    </Form>
  )
}
